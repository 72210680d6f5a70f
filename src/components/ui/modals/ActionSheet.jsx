import { CardList } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';
import { useDeferredAction } from './useDeferredAction';

/** A menu of `actions`: `{ title, subtitle?, icon, isDestructive?, isDisabled?, onPress }`. Falsy ones are omitted. */
export function ActionSheet({ isVisible, title, actions, onClose }) {
  const { closeThenRun, handleHidden } = useDeferredAction(onClose);
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose} onHidden={handleHidden}>
      <CardList>
        {actions.filter(Boolean).map((action) => (
          <ListRow
            key={action.title}
            title={action.title}
            label={action.title}
            subtitle={action.subtitle}
            titleColor={action.isDestructive ? 'danger' : 'text'}
            leading={
              <Icon name={action.icon} size={22} color={action.isDestructive ? 'danger' : 'primary'} />
            }
            hasChevron={false}
            isDisabled={action.isDisabled}
            onPress={() => closeThenRun(action.onPress)}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
