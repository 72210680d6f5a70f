import { useIsFocused } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { selectAccessNotice } from '../../store/session/selectors';
import { setAccessNotice } from '../../store/slices/session';
import { ConfirmDialog } from '../ui';

/** Explains why records disappeared after a removal, a lowered role or an unshared horse. */
export function AccessNoticeDialog() {
  const dispatch = useDispatch();
  const notice = useSelector(selectAccessNotice);
  const isFocused = useIsFocused();
  return (
    <ConfirmDialog
      isVisible={notice !== null && isFocused}
      title="Your access has changed"
      message={notice}
      confirmTitle="OK"
      cancelTitle={null}
      onClose={() => dispatch(setAccessNotice(null))}
    />
  );
}
