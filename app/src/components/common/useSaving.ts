import {useEffect, useRef, useState, type RefObject} from 'react';
import {useUnsaved} from '../../utils/unsaved';
import {useAction, type Action} from '../../utils/useAction';
import {useLatest} from '../../utils/useLatest';
import {createFormFields, type FormFields} from '../ui/formFields';
import type {Scrolling} from '../ui/ScrollArea';
import type {Saving} from './SaveBar';

interface FormSaving {
  action: Action;
  fields: FormFields;
  scrollRef: RefObject<Scrolling | null>;
  submit: () => Promise<void>;
}

/** How every form saves, on a page or in a sheet. */
export function useSaving({onSave, dirty}: Saving): FormSaving {
  const action = useAction();
  const save = useLatest(onSave);
  const [fields] = useState(createFormFields);
  const [tries, setTries] = useState(0);
  const scrollRef = useRef<Scrolling>(null);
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
      } finally {
        setTries(count => count + 1);
      }
    },
  };
}
