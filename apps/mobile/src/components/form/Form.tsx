import {
  Formik,
  useFormikContext,
  type FormikHelpers,
  type FormikProps,
  type FormikValues,
} from 'formik';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnyObjectSchema, InferType } from 'yup';
import { useLanguage } from '../../i18n';
import { errorMessage } from '../../i18n/error-message';
import { Banner, Button, Text } from '../ui';
import type { ButtonProps } from '../ui/Button';
import type { FormStatus } from './form-status';

interface Props<Values, Schema extends AnyObjectSchema> {
  initialValues: Values;
  schema: Schema;
  /** Gets the values as the schema casts them. What it throws is shown above the SubmitButton. */
  onSubmit: (values: InferType<Schema>, helpers: FormikHelpers<Values>) => unknown;
  children: ReactNode | ((form: FormikProps<Values>) => ReactNode);
}

/** Errors are stored as words, so they are made again in a new language. */
function Retranslate(): null {
  const { validateForm } = useFormikContext();
  const language = useLanguage();
  useEffect(() => void validateForm(), [language, validateForm]);
  return null;
}

export function Form<Values extends FormikValues, Schema extends AnyObjectSchema>(
  props: Props<Values, Schema>,
): ReactElement {
  const { initialValues, schema, onSubmit, children } = props;
  const submit = async (values: Values, helpers: FormikHelpers<Values>): Promise<void> => {
    helpers.setStatus(undefined);
    try {
      await onSubmit(schema.cast(values), helpers);
    } catch (failure) {
      helpers.setStatus({ failure });
    }
  };
  return (
    <Formik initialValues={initialValues} validationSchema={schema} onSubmit={submit}>
      {(form) => (
        <>
          <Retranslate />
          {typeof children === 'function' ? children(form) : children}
        </>
      )}
    </Formik>
  );
}

interface SubmitProps extends Omit<ButtonProps, 'onPress'> {
  /** The screen says in its own words why the form was refused. */
  failureExplained?: boolean;
}

export function SubmitButton({ failureExplained, ...props }: SubmitProps): ReactElement {
  const { t } = useTranslation();
  const { submitForm, isSubmitting, isValid, submitCount, status } = useFormikContext();
  const failure = failureExplained ? undefined : (status as FormStatus)?.failure;
  return (
    <>
      {failure ? <Banner tone="error" message={errorMessage(failure)} /> : null}
      <Button loading={isSubmitting} {...props} onPress={() => void submitForm()} />
      {submitCount > 0 && !isValid && (
        <Text variant="caption" color="error" align="center">
          {t('form.checkFields')}
        </Text>
      )}
    </>
  );
}
