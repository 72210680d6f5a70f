import { useToday } from '../../hooks/useClock';
import { FeedPlan } from './plan/FeedPlan';
import { FeedRound } from './round/FeedRound';

/** Route parameters: `{ mode?, slot?, openedAt? }`. A new `openedAt` restarts the round, at `slot` if it is given. */
export function NutritionBoardScreen({ navigation, route }) {
  const { mode = 'today', slot, openedAt } = route.params ?? {};
  const today = useToday();
  const modeProps = { date: today, onModeChange: (nextMode) => navigation.setParams({ mode: nextMode }) };

  if (mode === 'plan') {
    return <FeedPlan {...modeProps} />;
  }
  return (
    <FeedRound
      key={`${today}/${openedAt}`}
      initialSelection={slot && { slot, selectedAt: openedAt }}
      {...modeProps}
    />
  );
}
