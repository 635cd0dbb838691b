import type {Count} from '@coffee/domain';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useFormat} from '../../components';
import {useDraft, useOnline, useSave, useShop} from '../../store';
import {toast} from '../../utils/toast';
import {createCountSheet, type CountSheet} from './countSheet';
import type {Entries} from './entries';

/** What is typed into the shop's one draft count. It is sent in each pause, and on leaving the screen or the app. */
export function useCountSheet(draft: Count | undefined): CountSheet {
  const {shop, now} = useShop();
  const {system} = useFormat();
  const save = useSave();
  const online = useOnline();
  const {draft: kept, keepDraft} = useDraft<Entries>('count');
  const [sheet] = useState(() =>
    createCountSheet({
      shopId: shop.id,
      system,
      kept,
      keep: keepDraft,
      save,
      now,
      onUnkept: () =>
        toast('This device cannot store the count. Free some space.'),
    }),
  );
  useEffect(() => sheet.follow(draft, online), [sheet, draft, online]);
  useEffect(() => {
    sheet.send();
    const listener = AppState.addEventListener('change', sheet.send);
    return () => {
      listener.remove();
      sheet.send();
    };
  }, [sheet]);
  return sheet;
}
