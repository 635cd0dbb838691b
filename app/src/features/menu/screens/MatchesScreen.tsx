import {matchKey, type Match} from '@coffee/domain';
import type {ReactElement} from 'react';
import {ListPage, ListRow} from '../../../components';
import {useAll} from '../../../store';
import {useAppNavigation} from '../../../utils/navigation';
import {WithMenu} from '../components/WithMenu';
import {matchChoices} from '../matching';
import type {Menu} from '../useMenu';

const TITLE = 'Matched names';
const SECTIONS = {option: 'Options', product: 'Products', size: 'Sizes'};

function MatchRow({match, menu}: {match: Match; menu: Menu}): ReactElement {
  const navigation = useAppNavigation();
  const product = menu.products.find(({id}) => id === match.productId);
  const meant = matchChoices(match, menu).find(({value}) => value === match.to);
  return (
    <ListRow
      title={
        product ? `“${match.name}” for ${product.name}` : `“${match.name}”`
      }
      subtitle={meant?.label ?? 'No longer on the menu'}
      onPress={() =>
        navigation.navigate(
          'MatchName',
          product ? {...match, sent: match.name, name: product.name} : match,
        )
      }
    />
  );
}

export function MatchesScreen(): ReactElement {
  const matches = useAll('listMatches');
  return (
    <WithMenu title={TITLE}>
      {menu => (
        <ListPage
          title={TITLE}
          query={matches}
          items={matches.data?.filter(
            ({productId}) =>
              !productId || menu.products.some(({id}) => id === productId),
          )}
          keyOf={matchKey}
          sectionOf={({kind}) => SECTIONS[kind]}
          empty={{
            icon: 'link',
            title: 'Nothing matched',
            message:
              'When the service sends a name that your menu does not know, you match it from its warning.',
          }}
          renderItem={match => <MatchRow match={match} menu={menu} />}
        />
      )}
    </WithMenu>
  );
}
