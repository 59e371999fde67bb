import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfPageViewProps } from '@/lib/services/interface-services';

const FIT_WIDTH_POLICY = 0;

/** Draws one page. It takes no touches, so the caller zooms it and links in the PDF stay inert. */
export function PhonePdfPageView(props: PdfPageViewProps): ReactElement {
  const { fileUri, pageNumber, width, height, onError } = props;
  const isFocused = useIsFocused();
  // In singlePage mode, Android draws page 1 whenever the native view reloads: after a prop change,
  // or when its screen is uncovered. A new key replaces the view in both cases.
  const viewKey = [fileUri, pageNumber, width, height, isFocused].join();
  return (
    <View pointerEvents="none">
      <Pdf
        key={viewKey}
        source={{ uri: fileUri }}
        page={pageNumber}
        singlePage
        spacing={0}
        fitPolicy={FIT_WIDTH_POLICY}
        trustAllCerts={false}
        renderActivityIndicator={() => <View />}
        onError={() => onError()}
        style={{ width, height, backgroundColor: 'white' }}
      />
    </View>
  );
}
