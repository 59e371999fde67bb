import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';

import { BUTTON_HEIGHT } from './button';
import { Card } from './card';
import { Icon } from './icon';
import { layoutStyles, Row } from './layout';
import { ListRow } from './list-row';
import { MAX_CONTENT_WIDTH } from './screen';

const TWO_BUTTON_FOOTER_HEIGHT = 2 * (BUTTON_HEIGHT + SPACING.xl);

const TOAST_CONFIG: ToastConfig = {
  message: (params) => params.text1 !== undefined && <ToastCard {...params} />,
};

/** Shows `showToast` messages above the screen's main action. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      // The library's own keyboard avoidance works only on iOS.
      avoidKeyboard={false}
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + TWO_BUTTON_FOOTER_HEIGHT}
    />
  );
}

function ToastCard({
  text1 = '',
  text2,
  props,
  isVisible,
}: ToastConfigParams<{ icon: IconName }>): ReactElement {
  return (
    <View aria-hidden={!isVisible} style={styles.container}>
      <Card accent="text" role="alert" onPress={Toast.hide}>
        <Row gap="md">
          <Icon name={props.icon} size={22} />
          <View style={layoutStyles.fill}>
            <ListRow title={text1} subtitle={text2 || undefined} />
          </View>
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: SPACING.lg },
});
