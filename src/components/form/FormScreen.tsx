import {min} from 'lodash';
import {type ReactNode, useEffect, useEffectEvent, useRef, useState} from 'react';
import {type ScrollView, StyleSheet, View} from 'react-native';

import type {Form} from '../../hooks/useForm';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import {SIZES} from '../../theme/sizes';
import type {HeaderProps} from '../Header';
import {Screen} from '../Screen';
import {InvalidFieldsContext} from './Field';
import {SubmitControls} from './SubmitControls';

interface FormScreenProps<Values> extends HeaderProps {
  form: Form<Values>;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  children: ReactNode;
}

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise(resolve => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

/** A screen with the submit button in its footer. A failed submission scrolls to the first error. */
export function FormScreen<Values>({
  form,
  submitLabel,
  isSubmitDisabled,
  children,
  ...headerProps
}: FormScreenProps<Values>) {
  const isReducedMotion = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());

  const scrollToFirstError = useEffectEvent(async () => {
    const tops = await Promise.all(
      Array.from(invalidFields, field => measureTop(field, contentRef.current!)),
    );
    if (tops.length > 0) {
      scrollRef.current?.scrollTo({y: min(tops)! - SIZES.cardPadding, animated: !isReducedMotion});
    }
  });

  useEffect(() => {
    if (!form.isSubmitting) {
      scrollToFirstError();
    }
  }, [form.submitCount, form.isSubmitting]);

  return (
    <Screen
      {...headerProps}
      ref={scrollRef}
      footer={<SubmitControls form={form} label={submitLabel} isDisabled={isSubmitDisabled} />}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: SIZES.cardMargin},
});
