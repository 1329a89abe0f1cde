import {debounce} from 'lodash';
import {useEffect, useState} from 'react';

const DEBOUNCE_DELAY_MS = 300;

/** Returns `value` once it has stopped changing, for a search that follows typing. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const updateValue = debounce(() => setDebouncedValue(value), DEBOUNCE_DELAY_MS);
    updateValue();
    return updateValue.cancel;
  }, [value]);

  return debouncedValue;
}
