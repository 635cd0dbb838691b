import {useEffect, useRef, useState, type RefObject} from 'react';
import {KeptError} from '../../store';
import {confirm} from '../../utils/dialog';
import {useUnsaved} from '../../utils/unsaved';
import {useAction, type Action} from '../../utils/useAction';
import {useLatest} from '../../utils/useLatest';
import {createFormFields, type FormFields} from '../ui/formFields';
import type {Scrolling} from '../ui/ScrollArea';
import {confirmDiscard, type Saving} from './SaveBar';

interface FormSaving {
  action: Action;
  fields: FormFields;
  scrollRef: RefObject<Scrolling | null>;
  submit: () => Promise<void>;
  /** Asks before what was typed is left behind. */
  mayLeave: () => Promise<boolean>;
}

const confirmLeavingSaved = (): Promise<boolean> =>
  confirm({
    title: 'This is already on its way',
    message:
      'What you saved may have reached the server, so it cannot be discarded. It will be saved once: do not enter it again. Anything typed since then is lost if you leave.',
    confirmLabel: 'Leave',
    cancelLabel: 'Keep editing',
  });

/** How every form saves, on a page or in a sheet. */
export function useSaving({onSave, dirty}: Saving): FormSaving {
  const action = useAction();
  const save = useLatest(onSave);
  const [fields] = useState(createFormFields);
  const [tries, setTries] = useState(0);
  const scrollRef = useRef<Scrolling>(null);
  const unanswered = useRef<KeptError[]>([]);
  useUnsaved(dirty);

  useEffect(() => {
    if (tries > 0) scrollRef.current?.revealFirst(fields.invalidViews());
  }, [tries, fields]);

  return {
    action,
    fields,
    scrollRef,
    async submit() {
      try {
        if (await fields.settle()) await save();
      } catch (error) {
        if (error instanceof KeptError) unanswered.current.push(error);
        throw error;
      } finally {
        setTries(count => count + 1);
      }
    },
    mayLeave: () =>
      unanswered.current.some(error => error.isKept())
        ? confirmLeavingSaved()
        : confirmDiscard(),
  };
}
