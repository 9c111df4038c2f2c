import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import type { IconName } from '@/shared/components/Icon';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/Sheet';

export interface HelpTip {
  icon: IconName;
  title: string;
  subtitle: string;
}

interface NotSureHelpProps {
  title: string;
  tips: readonly HelpTip[];
  /** The cautious typical value, with its unit. */
  typicalValueText: string;
  typicalValueReason: string;
  onUseTypicalValue: () => void;
}

export function NotSureHelp({
  title,
  tips,
  typicalValueText,
  typicalValueReason,
  onUseTypicalValue,
}: NotSureHelpProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);

  function applyTypicalValue(): void {
    setIsVisible(false);
    onUseTypicalValue();
  }

  return (
    <>
      <Button
        label="Not sure?"
        icon="help-circle-outline"
        variant="secondary"
        size="compact"
        onPress={() => setIsVisible(true)}
        style={styles.button}
      />
      <Sheet
        visible={isVisible}
        title={title}
        onClose={() => setIsVisible(false)}
        footer={<Button label={`Use ${typicalValueText} for now`} onPress={applyTypicalValue} />}
      >
        <ListCard>
          {tips.map((tip) => (
            <ListRow key={tip.title} {...tip} />
          ))}
        </ListCard>
        <AppText color="secondary">{typicalValueReason} You can change it later.</AppText>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
});
