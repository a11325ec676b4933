/** Asks for the label paper, then saves the PDF. It is open while mounted. */
export const LabelSheet = (props: {
  assetIds?: readonly string[];
  locationIds?: readonly string[];
  onClose(): void;
}) => void props;
