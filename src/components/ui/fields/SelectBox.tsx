import { type ReactNode, useMemo, useState } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import DropDownPicker, { type RenderListItemPropsInterface } from 'react-native-dropdown-picker';
import { fold, searchFor } from '@/domain/text/search';
import { useDesk } from '@/hooks/useDesk';
import { corners, lengths, palette, typefaces, typeScale } from '@/theme/tokens';
import { Icon } from '../Icon';
import { useFocusReturn } from '../keyboard';
import { View } from '../plain';
import { SheetHead } from '../Sheet';
import { Text } from '../Text';
import { SearchBox } from './SearchBox';

export interface Option {
  value: string;
  label: string;
  /** A second line, which is searched too. */
  detail?: string;
  /** Folded text to search in place of the two above. */
  keywords?: string;
}

export interface SelectBoxProps {
  label: string;
  options: Option[];
  /** An empty value with no option of its own shows the placeholder. */
  value: string;
  onChange(value: string): void;
  placeholder?: string;
  invalid?: boolean;
  /** Closed, it is a plain button with this word, like "Change". */
  compact?: string;
  /** A first row that makes a new option from what has been typed. */
  create?: { label(typed: string): string; onPress(typed: string): void };
}

const SEARCH_FROM = 9;
const CREATE = '\0create';

/** react-native-web passes a unit through, and only `rem` follows the browser's text size. */
const TEXT_SIZE = Platform.OS === 'web' ? ('1rem' as never) : typeScale.title[0];

// The picker takes style objects, not class names.
const styles = StyleSheet.create({
  box: {
    minHeight: lengths.control + 2,
    borderRadius: corners.field,
    borderColor: palette.outline,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  compactBox: { width: 'auto', borderWidth: 0, paddingHorizontal: 0 },
  compactText: { flex: 0, flexBasis: 'auto', fontFamily: typefaces.strong, color: palette.blue },
  invalid: { borderColor: palette.red },
  text: { fontFamily: typefaces.body, fontSize: TEXT_SIZE, color: palette.ink },
  placeholder: { color: palette.muted },
  hidden: { display: 'none' },
  page: { flex: 1, backgroundColor: palette.white },
  asTallAsItsRows: { flex: 0, flexGrow: 0, flexShrink: 1, flexBasis: 'auto' },
  panel: {
    width: lengths.sheet,
    alignSelf: 'center',
    marginVertical: 80,
    borderRadius: corners.panel,
    overflow: 'hidden',
    boxShadow: `0 0 0 4000px ${palette.scrim}`,
  },
});

const ArrowDown = (): React.JSX.Element => <Icon name="chevron-down" ink="muted" />;
const ArrowUp = (): React.JSX.Element => <Icon name="chevron-up" ink="muted" />;

/** One of many, from a list that can be searched. The picker brings no roles for screen readers, so they are added. */
export function SelectBox({
  label,
  options,
  value,
  onChange,
  placeholder = 'Choose',
  invalid,
  compact,
  create,
}: SelectBoxProps): ReactNode {
  const desk = useDesk();
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState('');
  const chosen = options.find((option) => option.value === value);
  const searchable = Boolean(create) || options.length >= SEARCH_FROM;
  const height = desk && !searchable && styles.asTallAsItsRows;
  useFocusReturn(open);

  const folded = useMemo(
    () =>
      open ? options.map((option) => option.keywords ?? fold(`${option.label} ${option.detail ?? ''}`)) : [],
    [open, options],
  );
  const matches = searchFor(typed);
  const items = open ? options.filter((_, index) => matches(folded[index])) : [];
  if (create) items.unshift({ value: CREATE, label: create.label(typed.trim()) });

  function choose(option: Option): void {
    setOpen(false);
    if (option.value === CREATE) create?.onPress(typed.trim());
    else onChange(option.value);
  }

  function chooseOnlyMatch(): void {
    const [only, another] = items.filter((option) => option.value !== CREATE);
    if (typed && only && !another) choose(only);
  }

  // In place of the picker's own, whose close button has no role and whose search box hides the title.
  const head = (
    <View className="border-b border-line bg-white">
      <SheetHead title={label} onClose={() => setOpen(false)} />
      {searchable && (
        <SearchBox
          placeholder="Search"
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={chooseOnlyMatch}
          autoFocus
          className="mx-gutter mb-3"
        />
      )}
    </View>
  );

  function drawOption({ item }: RenderListItemPropsInterface<string>): React.JSX.Element {
    const option = item as Option;
    const creates = option.value === CREATE;
    return (
      <Pressable
        role="radio"
        aria-checked={option === chosen}
        onPress={() => choose(option)}
        className="min-h-13 flex-row items-center gap-3 px-gutter py-2 hover:bg-soft active:bg-blue-fill web:scroll-mt-36"
      >
        {creates && <Icon name="add" />}
        <View className="flex-1">
          <Text variant={creates ? 'strong' : 'value'} ink={creates ? 'blue' : 'ink'}>
            {option.label}
          </Text>
          {option.detail ? (
            <Text variant="small" ink="muted">
              {option.detail}
            </Text>
          ) : null}
        </View>
        {option === chosen && <Icon name="checkmark" />}
      </Pressable>
    );
  }

  return (
    <DropDownPicker<string>
      listMode="MODAL"
      // Left to choose, it measures itself before it opens.
      dropDownDirection="BOTTOM"
      open={open}
      setOpen={setOpen}
      onOpen={() => setTyped('')}
      items={items}
      // The rows choose for themselves, and the chosen label stands where the placeholder would.
      value={null}
      setValue={() => {}}
      placeholder={compact ?? chosen?.label ?? placeholder}
      showArrowIcon={!compact}
      containerStyle={compact ? { width: 'auto' } : undefined}
      placeholderStyle={compact ? styles.compactText : !chosen && styles.placeholder}
      props={{
        accessibilityRole: 'button',
        'aria-label': `${label}: ${chosen?.label ?? placeholder}`,
        'aria-expanded': open,
      }}
      renderListItem={drawOption}
      flatListProps={{
        keyboardShouldPersistTaps: 'handled',
        initialNumToRender: 14,
        windowSize: 3,
        style: [styles.page, height],
        ListHeaderComponent: head,
        stickyHeaderIndices: [0],
      }}
      translation={{ NOTHING_TO_SHOW: 'Nothing matches.' }}
      modalProps={{ transparent: true, presentationStyle: 'overFullScreen', 'aria-label': label }}
      ArrowDownIconComponent={ArrowDown}
      ArrowUpIconComponent={ArrowUp}
      style={[styles.box, invalid && styles.invalid, Boolean(compact) && styles.compactBox]}
      zIndex={0}
      textStyle={styles.text}
      modalContentContainerStyle={[styles.page, desk && styles.panel, height]}
      searchContainerStyle={styles.hidden}
    />
  );
}
