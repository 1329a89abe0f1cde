import type {Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type TextInput} from 'react-native';
import {object} from 'yup';

import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useForm} from '../../hooks/useForm';
import {SIZES} from '../../theme/sizes';
import {buildRequiredTextSchema} from '../../utils/validation';
import {IconButton} from '../Button';
import {TextField} from '../form/TextField';
import {Row} from '../Layout';

const commentSchema = object({text: buildRequiredTextSchema(1000)});

interface CommentComposerProps {
  inputRef: Ref<TextInput>;
  onSubmit(text: string): void;
}

export function CommentComposer({inputRef, onSubmit}: CommentComposerProps) {
  const {t} = useTranslation();
  const form = useForm({
    initialValues: {text: ''},
    validationSchema: commentSchema,
    onSubmit: ({text}) => {
      onSubmit(text.trim());
      form.resetForm();
    },
  });
  const hasText = form.values.text.trim() !== '';
  useDiscardGuard(hasText);
  return (
    <Row gap={8} align="flex-start">
      <TextField
        {...form.bindTextField('text')}
        ref={inputRef}
        label={t('comments.placeholder')}
        isLabelHidden
        enterKeyHint="send"
        onSubmitEditing={hasText ? form.submitForm : undefined}
        style={styles.field}
      />
      <IconButton
        icon="send"
        label={t('comments.send')}
        variant="primary"
        size={SIZES.controlHeight}
        isDisabled={!hasText || form.isSubmitting}
        onPress={form.submitForm}
      />
    </Row>
  );
}

const styles = StyleSheet.create({field: {flex: 1}});
