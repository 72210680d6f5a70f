import { shallowEqual, useSelector } from 'react-redux';
import { getCycleParentage, getEmbryoParentage } from '../../domain/breeding/parentage';
import { selectHorse } from '../../store/horses/selectors';

export function useCycleParentage(details) {
  return useSelector(
    (state) => getCycleParentage(details, (horseId) => selectHorse(state, horseId)),
    shallowEqual,
  );
}

export function useEmbryoParentage(embryo) {
  return useSelector(
    (state) => getEmbryoParentage(embryo, (horseId) => selectHorse(state, horseId)),
    shallowEqual,
  );
}
