import { useCallback, useState } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../controls/Button';
import { IconButton } from '../../controls/IconButton';
import { Loading } from '../../controls/Loading';
import { Message } from '../../controls/Message';
import { Passages } from '../../controls/Passages';
import { Problem } from '../../controls/Remark';
import type { TakeSummary } from '../../practice/takes/summary';
import { useServices } from '../../state/hooks';
import { pageColumn, Stack } from '../../theme/layout';
import { CENTS, LANDING, TENDENCIES } from '../../wording/explanations';
import { NOTICES } from '../../wording/notices';
import type { ScreenProps } from '../routes';
import { ConfirmDelete } from '../shared/ConfirmDelete';
import { Screen } from '../shared/Screen';
import { useGate } from '../shared/useGate';
import { OlderTakes } from './OlderTakes';
import { TakeRow } from './TakeRow';
import { Tendencies } from './Tendencies';
import { useHistory } from './useHistory';

const HEADER = { paddingBottom: 4 };
const CONTENT = { ...pageColumn, flexGrow: 1, paddingBottom: 16 };

export function TakesScreen({ navigation }: ScreenProps<'Takes'>) {
  const { archive } = useServices();
  const gate = useGate('history');
  const { history, refresh, loadMore } = useHistory(gate.allowed);
  const [explaining, setExplaining] = useState(false);
  const [doomed, setDoomed] = useState<TakeSummary | null>(null);
  const open = useCallback(
    ({ id }: TakeSummary) => navigation.navigate('TakeDetail', { id }),
    [navigation],
  );
  const info = (
    <IconButton
      icon={explaining ? 'information' : 'information-outline'}
      label="About these figures"
      aria-expanded={explaining}
      onPress={() => setExplaining(!explaining)}
    />
  );
  return (
    <Screen title="Takes" action={info}>
      {history ? (
        <FlatList
          data={history.takes}
          contentContainerStyle={CONTENT}
          initialNumToRender={6}
          maxToRenderPerBatch={3}
          windowSize={5}
          renderItem={({ item }) => (
            <TakeRow take={item} onOpen={open} onDelete={setDoomed} />
          )}
          onEndReached={loadMore}
          ListHeaderComponentStyle={HEADER}
          ListHeaderComponent={
            <Stack>
              {explaining && (
                <Passages passages={[CENTS, TENDENCIES, LANDING]} />
              )}
              {!history.readable && (
                <>
                  <Problem text={NOTICES[archive.problem ?? 'unopened']} />
                  <Button label="Retry" onPress={refresh} />
                </>
              )}
              {history.total > 0 && (
                <Tendencies history={history} capped={!gate.allowed} />
              )}
            </Stack>
          }
          ListEmptyComponent={
            history.readable ? (
              <Message
                icon="chart-bar"
                title="No takes yet — press Record on the Tuner or finish an exercise"
              >
                <Button
                  label="Go to the Tuner"
                  tone="accent"
                  onPress={() => navigation.goBack()}
                />
              </Message>
            ) : undefined
          }
          ListFooterComponent={
            gate.locked ? (
              <OlderTakes
                count={history.total - history.takes.length}
                onUnlock={() => gate.pass()}
              />
            ) : undefined
          }
        />
      ) : (
        <Loading label="Opening your takes" />
      )}
      {doomed && (
        <ConfirmDelete take={doomed} onClose={() => setDoomed(null)} />
      )}
    </Screen>
  );
}
