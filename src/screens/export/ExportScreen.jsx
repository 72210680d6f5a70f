import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { OfflineNotice } from '../../components/sync/OfflineNotice';
import {
  Badge,
  Button,
  Card,
  CardList,
  IconTile,
  ListRow,
  NavigationBar,
  ProgressBar,
  Row,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScreenScrollView,
  Section,
} from '../../components/ui';
import { EXPORT_SHEETS } from '../../domain/export/workbook';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { exportRecords } from '../../store/export/thunks';
import { selectIsOnline, selectStable } from '../../store/session/selectors';

export function ExportScreen() {
  const dispatch = useDispatch();
  const stable = useSelector(selectStable);
  const isOnline = useSelector(selectIsOnline);
  const [finishedSheetCount, setFinishedSheetCount] = useState(0);
  const [startExport, isExporting] = useAsyncAction(() => {
    setFinishedSheetCount(0);
    return dispatch(exportRecords(setFinishedSheetCount));
  });

  const footer = (
    <ScreenFooter>
      <OfflineNotice action="Exporting" />
      {isExporting && (
        <ProgressBar label="Collecting records" value={finishedSheetCount} total={EXPORT_SHEETS.length} />
      )}
      <Button
        title="Export to Excel"
        icon="tray-arrow-up"
        isLoading={isExporting}
        isDisabled={!isOnline}
        onPress={startExport}
      />
    </ScreenFooter>
  );

  return (
    <Screen footer={footer}>
      <NavigationBar />
      <ScreenHeader title="Export records" subtitle={stable.name} />
      <ScreenScrollView>
        <CardList>
          <ListRow
            title="One file, with all your history"
            subtitle="Opens in Excel, Numbers or Google Sheets."
            leading={<IconTile icon="file-table-outline" />}
          />
          <ListRow
            title="Photos and videos are listed"
            subtitle="The pictures themselves aren’t in the file."
            leading={<IconTile icon="image-multiple-outline" tone="info" />}
          />
          <ListRow
            title="Share it with care"
            subtitle="It holds your clients, prices and team chat."
            leading={<IconTile icon="lock-outline" tone="accent" />}
          />
        </CardList>
        <Section title="A sheet for each">
          <Card>
            <Row gap="sm" isWrapping>
              {EXPORT_SHEETS.map(({ name }, index) => (
                <Badge key={name} label={name} tone={index < finishedSheetCount ? 'primary' : 'neutral'} />
              ))}
            </Row>
          </Card>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
