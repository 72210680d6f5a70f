import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Row, ShortcutButton } from '../../components/ui';
import { selectCycles } from '../../store/breeding/selectors';
import { selectUnreadEnquiryCount } from '../../store/sales/selectors';
import { selectIsOwner, selectIsStaff } from '../../store/session/selectors';

export function Shortcuts() {
  const navigation = useNavigation();
  const isOwner = useSelector(selectIsOwner);
  const isStaff = useSelector(selectIsStaff);
  const hasCycles = useSelector((state) => selectCycles(state).length > 0);
  const unreadEnquiryCount = useSelector(selectUnreadEnquiryCount);
  const shortcuts = [
    isOwner && { title: 'Sales', icon: 'tag-outline', badgeCount: unreadEnquiryCount },
    (isStaff || hasCycles) && { title: 'Breeding', icon: 'dna' },
    isStaff && { title: 'Contacts', icon: 'card-account-phone-outline' },
    { title: 'Team', icon: 'account-group-outline' },
  ].filter(Boolean);

  // Each title is also the name of its route.
  return (
    <Row align="flex-start">
      {shortcuts.map((shortcut) => (
        <ShortcutButton
          key={shortcut.title}
          {...shortcut}
          onPress={() => navigation.navigate(shortcut.title)}
        />
      ))}
    </Row>
  );
}
