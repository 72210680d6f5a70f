import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  Button,
  CardList,
  IconTile,
  ListRow,
  NavigationBar,
  Notice,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScreenScrollView,
  Section,
} from '../../components/ui';
import { yieldToEventLoop } from '../../domain/batches';
import { getUserMessage } from '../../domain/errors';
import { readTable } from '../../domain/horseImport';
import { checkFileSize } from '../../domain/horseImport/limits';
import { readSpreadsheet } from '../../domain/horseImport/sheets';
import { useServices } from '../../hooks/useServices';
import { selectIsLoaded } from '../../store/records/selectors';
import { ExampleTable } from './ExampleTable';

const HINTS = [
  {
    icon: 'table-column',
    title: 'Only name and sex are needed',
    subtitle: 'Birth, breed, height, microchip and pedigree come too.',
  },
  { icon: 'eye-check-outline', title: 'You check it first', subtitle: 'Nothing is added until you confirm.' },
  {
    icon: 'content-duplicate',
    title: 'No doubles',
    subtitle: 'Horses you already have are left as they are.',
  },
];

/** Calls `onRead({ fileName, sheets, sheetName, table })` once a chosen file has been read. */
export function ChooseFileStep({ onRead }) {
  const { documents } = useServices();
  const areHorsesLoaded = useSelector((state) => selectIsLoaded(state, 'horses'));
  const [isReading, setIsReading] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function readFile(file) {
    checkFileSize(file.byteCount);
    const bytes = await file.readBytes();
    await yieldToEventLoop();
    const sheets = readSpreadsheet({ name: file.name, bytes });
    onRead({ fileName: file.name, sheets, sheetName: sheets[0].name, table: readTable(sheets[0].rows) });
  }

  async function chooseFile() {
    setErrorMessage(null);
    setIsReading(true);
    try {
      const file = await documents.pickFile();
      if (file) {
        await readFile(file);
      }
    } catch (error) {
      setErrorMessage(getUserMessage(error));
    }
    setIsReading(false);
  }

  const footer = (
    <ScreenFooter>
      {errorMessage && <Notice tone="danger" icon="alert-circle-outline" message={errorMessage} />}
      {!areHorsesLoaded && <Notice message="Your horses need to load first, so that none is added twice." />}
      <Button
        title={isReading ? 'Reading the file' : 'Choose a file'}
        icon="file-table-outline"
        isLoading={isReading}
        isDisabled={!areHorsesLoaded}
        onPress={chooseFile}
      />
    </ScreenFooter>
  );

  return (
    <Screen footer={footer}>
      <NavigationBar />
      <ScreenHeader title="Import horses" subtitle="Excel (.xlsx) or CSV · up to 2,000 horses" />
      <ScreenScrollView>
        <Section title="A list like this works">
          <ExampleTable />
        </Section>
        <CardList>
          {HINTS.map(({ icon, ...texts }) => (
            <ListRow key={icon} leading={<IconTile icon={icon} />} {...texts} />
          ))}
        </CardList>
      </ScreenScrollView>
    </Screen>
  );
}
