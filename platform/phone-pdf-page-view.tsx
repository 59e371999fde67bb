import type { ReactElement } from 'react';
import { View } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfPageViewProps } from '@/lib/services/interface-services';

const FIT_WIDTH_POLICY = 0;

/** Draws one page. It takes no touches, so the caller zooms it and links in the PDF stay inert. */
export function PhonePdfPageView(props: PdfPageViewProps): ReactElement {
  const { fileUri, pageNumber, width, height, onError } = props;
  return (
    <View pointerEvents="none">
      <Pdf
        // In singlePage mode the native view reads its page and size only when it loads.
        key={`${fileUri} ${pageNumber} ${width}`}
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
