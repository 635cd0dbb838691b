import {feedName, type FeedNotice} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {
  Button,
  Card,
  KeyValue,
  ListRow,
  LoadState,
  Notice,
  RowGroup,
  SectionHeading,
  useFormat,
} from '../../../components';
import {useRead} from '../../../store';
import {countText, explain, RECORD_NAMES} from '../wording';
import {Matches} from './Matches';
import {NoticeSheet} from './NoticeSheet';

function NoticeList({
  notices,
  first,
  moreLabel,
  onOpen,
}: {
  notices: FeedNotice[];
  /** How many are listed before the button is pressed. */
  first: number;
  moreLabel: string;
  onOpen: (notice: FeedNotice) => void;
}): ReactElement {
  const format = useFormat();
  const [expanded, setExpanded] = useState(false);
  const shown = expanded ? notices : notices.slice(0, first);
  return (
    <>
      {shown.length > 0 && (
        <RowGroup>
          {shown.map(notice => {
            const {id, rejected, dismissed, lastAt} = notice;
            return (
              <ListRow
                key={id}
                icon={rejected ? 'error-outline' : 'warning-amber'}
                iconTone={
                  dismissed ? 'muted' : rejected ? 'negative' : 'warning'
                }
                title={explain(notice).title}
                subtitle={`${countText(notice)} · ${dismissed ? 'Dismissed' : format.dayTime(lastAt)}`}
                onPress={() => onOpen(notice)}
              />
            );
          })}
        </RowGroup>
      )}
      {shown.length < notices.length && (
        <Button
          variant="plain"
          label={moreLabel}
          onPress={() => setExpanded(true)}
        />
      )}
    </>
  );
}

/** What the pre-order service last sent, and what of it needs the owner. */
export function FeedOverview(): ReactElement {
  const format = useFormat();
  const status = useRead('getFeedStatus');
  const [opened, setOpened] = useState<FeedNotice>();
  return (
    <LoadState query={status}>
      {({lastArrivals, quiet, notices, matches}) => {
        const waiting = notices.filter(notice => !notice.dismissed);
        const dismissed = notices.filter(notice => notice.dismissed);
        return (
          <>
            {quiet && (
              <Notice
                tone="warning"
                message="No order has arrived for an hour, and this time of the week is usually busy. If the shop is open, check that the service is running and has a working key."
              />
            )}
            <Card>
              {feedName.options.map(feed => (
                <KeyValue
                  key={feed}
                  label={`Last ${RECORD_NAMES[feed]}`}
                  value={
                    lastArrivals[feed]
                      ? format.dayTime(lastArrivals[feed])
                      : 'None yet'
                  }
                />
              ))}
              {waiting.length === 0 && (
                <KeyValue label="To check" value="Nothing" />
              )}
            </Card>
            {waiting.length > 0 && <SectionHeading title="To check" />}
            <NoticeList
              notices={waiting}
              first={7}
              moreLabel={`Show all ${waiting.length}`}
              onOpen={setOpened}
            />
            <NoticeList
              notices={dismissed}
              first={0}
              moreLabel={`Show ${dismissed.length} dismissed`}
              onOpen={setOpened}
            />
            <Matches matches={matches} />
            {opened && (
              <NoticeSheet
                notice={opened}
                onClose={() => setOpened(undefined)}
              />
            )}
          </>
        );
      }}
    </LoadState>
  );
}
