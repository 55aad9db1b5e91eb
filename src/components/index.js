export {AppMark} from './basics/AppMark';
export {Avatar} from './basics/Avatar';
export {Icon} from './basics/Icon';
export {
  CATEGORY_ICONS,
  CategoryIcon,
  IconBadge,
  MOVEMENT_TYPE_BADGES,
  MovementTypeIcon,
} from './basics/IconBadge';
export {SignatureImage} from './basics/SignatureImage';
export {Spinner} from './basics/Spinner';
export {Text} from './basics/Text';
export {Touchable} from './basics/Touchable';
export {Button, ButtonRow} from './buttons/Button';
export {Chip, ChipGroup, ChipScroller} from './buttons/Chip';
export {IconButton} from './buttons/IconButton';
export {SignOutButton} from './buttons/SignOutButton';
export {Card} from './cards/Card';
export {DetailGrid} from './cards/DetailGrid';
export {MenuTile} from './cards/MenuTile';
export {MovementRow} from './cards/MovementRow';
export {StatCard} from './cards/StatCard';
export {Banner, ErrorBanner, InlineError} from './feedback/Banner';
export {ProgressBar} from './feedback/ProgressBar';
export {QueryView} from './feedback/QueryView';
export {
  Skeleton,
  SkeletonForm,
  SkeletonGroup,
  SkeletonList,
  SkeletonText,
} from './feedback/Skeleton';
export {SnapshotAgeBanner} from './feedback/SnapshotAgeBanner';
export {ErrorState, StateView} from './feedback/StateView';
export {StatusPill, SyncBadge} from './feedback/StatusPill';
export {SuccessMotion} from './feedback/SuccessMotion';
export {ToastProvider, useToast} from './feedback/Toast';
export {
  ChipField,
  DateField,
  NumberField,
  SelectField,
  SwitchField,
  TextField,
  useFormField,
} from './forms/fields';
export {FormScreen} from './forms/FormScreen';
export {FormSheet} from './forms/FormSheet';
export {ReasonSheet} from './forms/ReasonSheet';
export {UnsavedChangesGuard} from './forms/UnsavedChangesGuard';
export {getFormError, useForm} from './forms/useForm';
export {DateRangeFilter} from './inputs/DateRangeFilter';
export {Field} from './inputs/Field';
export {FilterSelect} from './inputs/FilterSelect';
export {PickerInput} from './inputs/PickerInput';
export {QuantityStepper} from './inputs/QuantityStepper';
export {SearchField, useSearch} from './inputs/SearchField';
export {SwitchRow} from './inputs/SwitchRow';
export {TextInput} from './inputs/TextInput';
export {ActivityArea} from './layout/ActivityArea';
export {Column, Divider, Grid, Row} from './layout/Flex';
export {SideBySide} from './layout/SideBySide';
export {useCloseScreen} from './layout/PaneContext';
export {Screen} from './layout/Screen';
export {ScreenHeader} from './layout/ScreenHeader';
export {SectionHeader} from './layout/SectionHeader';
export {TwoPane} from './layout/TwoPane';
export {useDetailSelection} from './layout/useDetailSelection';
export {TabBarEdgeContext} from './layout/useScreenInsets';
export {CardList, GroupedRow} from './lists/CardList';
export {ListDetailScreen} from './lists/ListDetailScreen';
export {ListRow, SelectionMark} from './lists/ListRow';
export {ListScreen} from './lists/ListScreen';
export {QueryList} from './lists/QueryList';
export {BottomSheet} from './sheets/BottomSheet';
export {ConfirmSheet} from './sheets/ConfirmSheet';
export {SelectSheet} from './sheets/SelectSheet';
