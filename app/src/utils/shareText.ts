import {Share} from 'react-native';

/** Gives false where the owner is known to have backed out. Android never says. */
export async function shareText(message: string): Promise<boolean> {
  return (await Share.share({message})).action !== Share.dismissedAction;
}
