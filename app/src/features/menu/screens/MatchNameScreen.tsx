import {MATCH_DAYS, type Match} from '@coffee/domain';
import {useState, type ReactElement} from 'react';
import {FormPage, PickerField, Text} from '../../../components';
import {call} from '../../../store';
import {useAppNavigation, useParams} from '../../../utils/navigation';
import {plural} from '../../../utils/plural';
import {toast} from '../../../utils/toast';
import {WithMenu} from '../components/WithMenu';
import {matchChoices} from '../matching';

export function MatchNameScreen(): ReactElement {
  const navigation = useAppNavigation();
  const {sent, productId, ...gap} = useParams<'MatchName'>();
  const kind: Match['kind'] = gap.kind === 'recipe' ? 'product' : gap.kind;
  const name = kind === 'size' ? sent : gap.name || sent;
  const [to, setTo] = useState(gap.to);
  const [tried, setTried] = useState(false);
  const title = `Match the ${kind}`;

  async function save(): Promise<void> {
    setTried(true);
    if (to === undefined) return;
    const {saleCount} = await call('setMatch', {
      kind,
      productId,
      sent,
      name,
      to,
    });
    navigation.goBack();
    toast(
      saleCount > 0
        ? `Matched, and ${plural(saleCount, 'sale')} redone`
        : 'Matched',
    );
  }

  function addToMenu(): void {
    navigation.navigate(kind === 'option' ? 'OptionEditor' : 'ProductEditor');
  }

  return (
    <WithMenu title={title}>
      {menu => (
        <FormPage
          title={title}
          saveLabel="Match and redo sales"
          dirty={to !== gap.to}
          onSave={save}>
          <Text>
            The pre-order service sends the {kind} <Text bold>“{name}”</Text>
            {kind === 'size' ? ` for ${gap.name}` : ''}, which your menu does
            not know.
          </Text>
          <PickerField
            label="It means"
            hint={`New sales, and those of the last ${MATCH_DAYS} days, then take the right things from stock. The money stays as it is.`}
            error={tried && to === undefined ? 'Choose one' : undefined}
            options={matchChoices({kind, productId}, menu)}
            create={
              kind === 'size'
                ? undefined
                : {label: `New ${kind}`, onPress: addToMenu}
            }
            value={to}
            onChange={setTo}
          />
        </FormPage>
      )}
    </WithMenu>
  );
}
