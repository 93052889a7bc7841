.map {
  --water: color-mix(in srgb, var(--surface), var(--link) 16%);
  display: block;
  width: 100%;
}

.lakes {
  fill: var(--water);
}

.river,
.roads,
.route,
.stretches {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}

.river {
  stroke: var(--water);
  stroke-width: 3;
}

.roads {
  stroke: color-mix(in srgb, var(--hairline), var(--secondary) 25%);
  stroke-width: 2;
}

.route {
  stroke: var(--link);
  stroke-width: 3;
}

.stretches {
  stroke: var(--danger);
  stroke-width: 4;
}
