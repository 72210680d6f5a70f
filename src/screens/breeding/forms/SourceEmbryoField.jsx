import { useSelector } from 'react-redux';
import { SelectField } from '../../../components/ui';
import { formatParentage } from '../../../domain/breeding/parentage';
import { selectEmbryos } from '../../../store/breeding/selectors';
import { ParentageTiles } from '../ParentageTiles';
import { useEmbryoParentage } from '../useParentage';

const UNRECORDED_OPTION = {
  value: null,
  label: 'Not in our records',
  description: 'The foal’s dam will be left blank',
};

function EmbryoParentage({ embryo }) {
  const { sireName, damName } = useEmbryoParentage(embryo);
  return <ParentageTiles sireName={sireName} damName={damName} isDonor />;
}

/** Picks the stored embryo of a transfer, and shows its parentage. */
export function SourceEmbryoField({ embryoId }) {
  const embryos = useSelector(selectEmbryos).filter(
    ({ id, status }) => status === 'stored' || id === embryoId,
  );
  const embryo = embryos.find(({ id }) => id === embryoId);
  const options = embryos.map(({ id, label, sireName, donorMareName }) => ({
    value: id,
    label,
    description: formatParentage({ sireName, damName: donorMareName }),
  }));
  return (
    <>
      <SelectField name="sourceEmbryoId" label="Embryo" options={[...options, UNRECORDED_OPTION]} />
      {embryo && <EmbryoParentage embryo={embryo} />}
    </>
  );
}
