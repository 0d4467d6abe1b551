/** What a form keeps in Formik's `status`, until it is next submitted. */
export type FormStatus<Values = unknown> =
  | {
      /** Why the form was refused, or could not be sent. */
      failure?: unknown;
      /** The values with which a draft filled it. */
      restored?: Values;
    }
  | undefined;
