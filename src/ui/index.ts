export { Button, type Action } from './buttons/button';
export { ButtonRow } from './buttons/button-row';
export { IconButton } from './buttons/icon-button';
export { MoreButton } from './buttons/more-button';

export { Field } from './fields/field';
export { PickerField } from './fields/picker-field';
export { SearchField } from './fields/search-field';
export { TextField, type TextFieldProps } from './fields/text-field';

export { AppIcon, type IconComponent } from './images/app-icon';
export { Artwork, Logo, SpeciesArtwork, WelcomeArtwork } from './images/artwork';
export type { ArtworkName } from './images/artwork-sources';
export { Avatar } from './images/avatar';
export { CategoryCover } from './images/category-cover';
export { IconTile } from './images/icon-tile';
export { PetAvatar } from './images/pet-avatar';

export { Badge } from './indicators/badge';
export { ProgressBar } from './indicators/progress-bar';
export { RatingLabel } from './indicators/rating-label';
export { Spinner } from './indicators/spinner';
export { Stars } from './indicators/stars';
export { VerifiedMark } from './indicators/verified-mark';

export { Divider } from './layout/divider';
export { Column, Row } from './layout/flex';
export { Grid } from './layout/grid';
export { HorizontalScroll } from './layout/horizontal-scroll';
export { Section } from './layout/section';
export { useHasLargeText } from './layout/use-has-large-text';
export { useIsShortWindow } from './layout/use-is-short-window';
export { useScreenInsets } from './layout/use-screen-insets';

export { playSelectionHaptic, playWarningHaptic } from './motion/haptics';
export { PressableScale } from './motion/pressable-scale';

export { FloatingTabBar } from './navigation/floating-tab-bar';
export { goBack } from './navigation/go-back';
export { StackHeader } from './navigation/stack-header';
export { TabHeader } from './navigation/tab-header';

export { FormScreen } from './screens/form-screen';
export { HeroScreen } from './screens/hero-screen';
export { ListScreen, type ListScreenProps } from './screens/list-screen';
export { Screen } from './screens/screen';

export { Checkbox } from './selection/checkbox';
export { Chip, ChipRow } from './selection/chip';
export { ChoiceCard } from './selection/choice-card';
export { DayStrip, type DayStripItem } from './selection/day-strip';
export { OptionList } from './selection/option-list';
export { SegmentedControl, type Option } from './selection/segmented-control';
export { SlotButton } from './selection/slot-button';
export { StarInput } from './selection/star-input';
export { Switch, SwitchRow } from './selection/switch';

export { ActionSheet, type SheetAction } from './sheets/action-sheet';
export { ConfirmSheet } from './sheets/confirm-sheet';
export { OptionSheet } from './sheets/option-sheet';
export { Sheet, type SheetStateProps } from './sheets/sheet';
export { closeAllSheets } from './sheets/sheet-stack';
export { useSheetState } from './sheets/use-sheet-state';

export { EmptyState } from './states/empty-state';
export { ErrorState } from './states/error-state';
export { Skeleton, SkeletonGroup } from './states/skeleton';
export {
  CardSkeleton,
  DetailSkeleton,
  FocusCardSkeleton,
  FormSkeleton,
  ListSkeleton,
  RowSkeleton,
} from './states/skeleton-presets';

export { Banner } from './surfaces/banner';
export { Card, FocusCard } from './surfaces/card';
export { ListRow } from './surfaces/list-row';
export { RowGroup } from './surfaces/row-group';

export { AppText } from './text/app-text';
export { IconLabel } from './text/icon-label';
export { BoldText, InlineLink } from './text/inline-text';
export { StepHeading } from './text/step-heading';

export * from './theme';
export { useToast } from './toast/toast-provider';
export { UiProvider } from './ui-provider';
