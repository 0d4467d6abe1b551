import { useFormikContext, type FormikProps, type FormikValues } from 'formik';
import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import type { AnyObjectSchema, InferType } from 'yup';
import { useDraft, type FormDraft, type Revive } from '../../hooks/useDraft';
import { Form } from './Form';

interface Props<Values, Schema extends AnyObjectSchema> {
  /** The name under which the half-written form is kept. */
  name: string;
  initialValues: Values;
  schema: Schema;
  revive?: Revive<Values>;
  /** Pass the draft on to the action's `run`. */
  onSubmit: (values: InferType<Schema>, draft: FormDraft) => unknown;
  children: ReactNode | ((form: FormikProps<Values>) => ReactNode);
}

interface KeeperProps<Values> {
  name: string;
  revive: Revive<Values> | undefined;
  ref: Ref<FormDraft>;
}

function DraftKeeper<Values extends FormikValues>({
  name,
  revive,
  ref,
}: KeeperProps<Values>): null {
  const draft = useDraft(name, useFormikContext<Values>(), revive);
  useImperativeHandle(ref, () => draft);
  return null;
}

/** A form that survives a restart, and that a later refusal opens again, filled. */
export function DraftForm<Values extends FormikValues, Schema extends AnyObjectSchema>(
  props: Props<Values, Schema>,
): ReactElement {
  const { name, revive, onSubmit, children, ...form } = props;
  const draft = useRef<FormDraft>(null);
  return (
    <Form
      key={name}
      {...form}
      onSubmit={(values) => draft.current && onSubmit(values, draft.current)}
    >
      {(state) => (
        <>
          <DraftKeeper name={name} revive={revive} ref={draft} />
          {typeof children === 'function' ? children(state) : children}
        </>
      )}
    </Form>
  );
}
