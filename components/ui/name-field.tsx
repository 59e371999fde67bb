import type { ReactElement } from 'react';

import { AppText } from './app-text';
import { Column, layoutStyles, Row } from './layout';
import { SectionLabel } from './section';
import { TextField, type TextFieldProps } from './text-field';

interface NameFieldProps extends Omit<TextFieldProps, 'label'> {
  value: string;
  maxLength: number;
}

/** A labelled name input with a character count and its validation message. */
export function NameField(props: NameFieldProps): ReactElement {
  return (
    <Column gap="sm">
      <Row style={layoutStyles.spaceBetween}>
        <SectionLabel>Name</SectionLabel>
        <AppText variant="caption" color="textMuted">
          {props.value.length} / {props.maxLength}
        </AppText>
      </Row>
      <TextField label="Name" returnKeyType="done" {...props} />
      {props.isInvalid && (
        <AppText role="alert" variant="caption" color="error">
          Enter a name of 1 to {props.maxLength} characters.
        </AppText>
      )}
    </Column>
  );
}
