import { Stack } from '../theme/layout';
import { Body } from '../theme/type';
import { Choices, type ChoicesProps } from './Choices';

/** Choices under their label. */
export function ChoiceField<Value extends string | number>(
  props: ChoicesProps<Value>,
) {
  return (
    <Stack>
      <Body>{props.label}</Body>
      <Choices {...props} />
    </Stack>
  );
}
