import {useEffect} from 'react';
import {useAppNavigation} from '../../../utils/navigation';
import {toast} from '../../../utils/toast';
import {useAll} from '../../../store';
import {useLink} from '../signInLink';

/** Once signed in: offers a new password after a link, and explains a link that was not needed. */
export function LinkFollowUp(): null {
  const navigation = useAppNavigation();
  const {link, justUsed} = useLink();
  // The navigator is rebuilt when the shops arrive.
  const settled = !useAll('listShops').isPending;
  useEffect(() => {
    if (!settled) return;
    if (justUsed) {
      useLink.setState({link: undefined, justUsed: false});
      toast('Signed in by link', {
        label: 'Set a password',
        onPress: () => navigation.navigate('NewPassword'),
      });
    } else if (link) {
      toast('You are already signed in. Sign out to use this link.');
    }
  }, [settled, link, justUsed, navigation]);
  return null;
}
