@page {
  size: A4;
  margin: 14mm;
}

html {
  font-size: 13px;
}

body {
  min-height: 0;
  background: none;
}

.top-bar,
.screen-only {
  display: none;
}

.page,
.card {
  padding: 0;
  border-radius: 0;
  background: none;
  box-shadow: none;
}

.records :is(th, td) {
  padding: 5px 6px;
}

.records tr {
  break-inside: avoid;
}

.banner {
  border: 2px solid;
}
