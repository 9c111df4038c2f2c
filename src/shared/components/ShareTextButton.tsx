import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useServices } from '@/platform/ServicesContext';

import { showToast } from '../utils/toast';
import { IconButton } from './IconButton';

interface ShareTextButtonProps {
  label: string;
  title: string;
  createMessage: () => string;
}

export function ShareTextButton({
  label,
  title,
  createMessage,
}: ShareTextButtonProps): ReactElement {
  const { sharing } = useServices();
  const { mutate: shareText } = useMutation({
    mutationFn: () => sharing.shareText({ title, message: createMessage() }),
    networkMode: 'always',
    onError: () => showToast({ message: 'Sharing didn’t work. Please try again.' }),
  });

  return <IconButton icon="share-outline" label={label} onPress={() => shareText()} />;
}
