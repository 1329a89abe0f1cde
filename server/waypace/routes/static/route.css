.elevation-chart {
  display: grid;
  grid-template-columns: max-content minmax(0, 1fr);
  gap: 4px 8px;
  font-size: 12px;
}
.elevation-chart svg {
  width: 100%;
  height: 116px;
}
.elevation-chart polygon {
  fill: var(--primary-tint);
}
.elevation-chart polyline {
  fill: none;
  stroke: var(--primary);
  stroke-width: 2;
  vector-effect: non-scaling-stroke;
}
.elevation-axis {
  display: grid;
  align-content: space-between;
  text-align: right;
}
.distance-axis {
  display: flex;
  grid-column: 2;
  justify-content: space-between;
}
