import { useStore } from 'react-redux';
import { buildFeedChart } from '../components/printing/feedChart';
import { buildHorseProfile } from '../components/printing/horseProfile';
import { renderPage } from '../components/printing/page';
import { buildStallCard } from '../components/printing/stallCard';
import { toFileName } from '../domain/text/format';
import { formatDate } from '../domain/time/format';
import { selectHorse } from '../store/horses/selectors';
import { selectPinnedNotes } from '../store/notes/selectors';
import { selectFeedItems, selectFeedRound } from '../store/nutrition/selectors';
import { selectPedigree } from '../store/pedigree/selectors';
import { selectStable } from '../store/session/selectors';
import { selectTackItems } from '../store/tack/selectors';
import { PRINT_FONTS } from '../theme/fonts';
import { useAsyncAction } from './useAsyncAction';
import { useToday } from './useClock';
import { useServices } from './useServices';

/** Returns actions that render a PDF from the cache and open the share sheet, which can print it. */
export function usePrint() {
  const store = useStore();
  const { documents } = useServices();
  const today = useToday();

  const [shareDocument] = useAsyncAction(async (buildDocument) => {
    const state = store.getState();
    const document = buildDocument(state);
    const fonts = await Promise.all(
      PRINT_FONTS.map(async (font) => ({ ...font, url: await documents.getFontUrl(font.asset) })),
    );
    const html = renderPage(document, {
      stableName: selectStable(state).name,
      dateText: formatDate(today),
      fonts,
    });
    await documents.sharePdf({ fileName: toFileName(document.title, 'pdf'), html });
  });

  return {
    printHorseProfile: (horseId) =>
      shareDocument((state) =>
        buildHorseProfile({
          horse: selectHorse(state, horseId),
          pedigree: selectPedigree(state, horseId),
          tackItems: selectTackItems(state, horseId),
          today,
        }),
      ),
    printStallCard: (horseId) =>
      shareDocument((state) =>
        buildStallCard({
          horse: selectHorse(state, horseId),
          feedItems: selectFeedItems(state, horseId),
          pinnedNotes: selectPinnedNotes(state, horseId),
          today,
        }),
      ),
    printFeedChart: () => shareDocument((state) => buildFeedChart(selectFeedRound(state, today))),
  };
}
