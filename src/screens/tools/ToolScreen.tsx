import { useEffect, useState } from 'react';
import type { StackProps } from '../../navigators/routes';
import { closeDraft, selectOpenDraft, type OpenDraft } from '../../store/draft';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { draftOrdered } from '../../store/queue/ordering';
import { AudioForm } from './AudioForm';
import { CompressForm } from './CompressForm';
import { ConvertForm } from './ConvertForm';
import type { Frame } from './formProps';
import { TrimForm } from './TrimForm';

function Form({ draft: { tool, request }, frame }: { draft: OpenDraft; frame: Frame }) {
  switch (tool) {
    case 'compress':
      return (
        <CompressForm frame={frame} earlier={request?.tool === tool ? request.settings : null} />
      );
    case 'convert':
      return (
        <ConvertForm frame={frame} earlier={request?.tool === tool ? request.settings : null} />
      );
    case 'audio':
      return <AudioForm frame={frame} earlier={request?.tool === tool ? request.settings : null} />;
    case 'trim':
      return <TrimForm frame={frame} earlier={request?.tool === tool ? request.settings : null} />;
  }
}

/** The form of the draft that was open when this screen came. The draft closes when it goes. */
export function ToolScreen({ navigation }: StackProps<'Tool'>) {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectOpenDraft);
  const [id] = useState(draft?.id);
  useEffect(
    () => () => {
      if (id) {
        dispatch(closeDraft(id));
      }
    },
    [dispatch, id],
  );

  if (!draft || draft.id !== id) {
    return null;
  }
  const frame: Frame = {
    items: draft.items,
    onBack: navigation.goBack,
    onStart: request => dispatch(draftOrdered(request)) && navigation.navigate('Processing'),
  };
  return <Form draft={draft} frame={frame} />;
}
