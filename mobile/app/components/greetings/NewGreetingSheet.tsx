import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  type Naming,
  useNewGreetingForm,
} from '../../../hooks/greetings/useGreetingForm';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { greetingsScreenStyles } from '../../../styles/GreetingsScreenStyles';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { GreetingFields } from './GreetingFields';

interface NewGreetingSheetProps {
  visible: boolean;
  naming: Naming;
  serviceType: string;
  slotsUsed: number;
  onClose: () => void;
}

/** Stays mounted while closed, which is what keeps the typed words. */
export function NewGreetingSheet({
  visible,
  naming,
  serviceType,
  slotsUsed,
  onClose,
}: NewGreetingSheetProps): ReactElement {
  const styles = useThemedStyles(greetingsScreenStyles);
  const form = useNewGreetingForm(naming, slotsUsed, onClose);
  return (
    <Sheet
      visible={visible}
      title='New greeting'
      onClose={onClose}
      onSubmit={() => form.proceed()}
      footer={
        <View style={styles.pair}>
          <Button
            variant='tinted'
            icon='picture-o'
            label='Upload'
            accessibilityLabel='Upload from gallery'
            style={styles.half}
            onPress={() => form.proceed('gallery')}
          />
          <Button
            icon='video-camera'
            label='Record'
            style={styles.half}
            onPress={() => form.proceed()}
          />
        </View>
      }
    >
      <GreetingFields form={form} serviceType={serviceType} />
    </Sheet>
  );
}
