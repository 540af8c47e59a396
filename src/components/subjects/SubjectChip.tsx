export const SubjectChip = () => null;
