import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** The header's button and Android's back dispatch GO_BACK; the iOS edge swipe dispatches POP. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `isEnabled`, going back calls `onBack` and keeps the screen. Other navigation proceeds. */
export function useBackOverride(isEnabled: boolean, onBack: () => void): void {
  const navigation = useNavigation();

  usePreventRemove(isEnabled, ({ data }) => {
    if (BACK_ACTION_TYPES.includes(data.action.type)) onBack();
    else navigation.dispatch(data.action);
  });
}
