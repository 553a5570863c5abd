import type { ReactNode } from 'react';
import { Icon } from '../Icon';
import { BoxButton } from './BoxButton';
import { TextBox } from './TextBox';

interface SearchBoxProps {
  /** What can be searched for. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  onSubmitEditing?(): void;
  autoFocus?: boolean;
  className?: string;
}

export function SearchBox(props: SearchBoxProps): ReactNode {
  return (
    <TextBox
      label="Search"
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      start={<Icon name="search-outline" ink="muted" />}
      end={
        props.value ? <BoxButton icon="close" label="Clear" onPress={() => props.onChangeText('')} /> : null
      }
      {...props}
    />
  );
}
