.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  align-items: start;
  gap: 12px;
}
.drug-line {
  display: grid;
  grid-template-columns: 1fr 1fr 56px;
  gap: 6px;
}
.drug-line :is(:first-child, :last-child) {
  grid-column: 1 / -1;
}
