body {
  margin: 0;
}

main {
  display: grid;
  gap: 12px;
  padding: 4px 12px 32px;
}

section {
  overflow: hidden;
  border-radius: 6px;
  background: white;
}

canvas {
  display: block;
  width: 100%;
}
