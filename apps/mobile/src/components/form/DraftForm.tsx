import { useFormikContext, type FormikProps, type FormikValues } from 'formik';
import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import type { AnyObjectSchema, InferType } from 'yup';
import { useDraft, type FormDraft } from '../../hooks/useDraft';
import { Form } from './Form';

interface Props<Values, Schema extends AnyObjectSchema> {
  /** The name under which the half-written form is kept. */
  name: string;
  initialValues: Values;
  schema: Schema;
  /** Pass the draft on to the action's `run`. */
  onSubmit: (values: InferType<Schema>, draft: FormDraft) => unknown;
  children: ReactNode | ((form: FormikProps<Values>) => ReactNode);
}

function DraftKeeper({ name, ref }: { name: string; ref: Ref<FormDraft> }): null {
  const draft = useDraft(name, useFormikContext<FormikValues>());
  useImperativeHandle(ref, () => draft);
  return null;
}

/** A form that survives a restart, and that a later refusal opens again, filled. */
export function DraftForm<Values extends FormikValues, Schema extends AnyObjectSchema>(
  props: Props<Values, Schema>,
): ReactElement {
  const { name, onSubmit, children, ...form } = props;
  const draft = useRef<FormDraft>(null);
  return (
    <Form
      key={name}
      {...form}
      onSubmit={(values) => draft.current && onSubmit(values, draft.current)}
    >
      {(state) => (
        <>
          <DraftKeeper name={name} ref={draft} />
          {typeof children === 'function' ? children(state) : children}
        </>
      )}
    </Form>
  );
}
