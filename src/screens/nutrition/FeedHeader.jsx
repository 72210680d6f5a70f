import { SyncBanner } from '../../components/sync/SyncBanner';
import { IconButton, ScreenBlock, ScreenHeader, SegmentedControl } from '../../components/ui';
import { usePrint } from '../../hooks/usePrint';

const MODE_OPTIONS = [
  { value: 'today', label: 'Today' },
  { value: 'plan', label: 'Plan' },
];

/** The header that both modes of the Nutrition Board share. `children` are the mode's own buttons. */
export function FeedHeader({ subtitle, mode, canPrint, onModeChange, children }) {
  const { printFeedChart } = usePrint();
  return (
    <>
      <ScreenHeader title="Feed" subtitle={subtitle}>
        {children}
        {canPrint && (
          <IconButton icon="printer-outline" label="Print the feed chart" onPress={printFeedChart} />
        )}
      </ScreenHeader>
      <SyncBanner />
      <ScreenBlock>
        <SegmentedControl label="Mode" options={MODE_OPTIONS} value={mode} onChange={onModeChange} />
      </ScreenBlock>
    </>
  );
}
