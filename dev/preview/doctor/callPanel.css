.call-stage {
  position: relative;
  aspect-ratio: 16 / 9;
  overflow: hidden;
  border-radius: 12px;
  background: #0f172a;
}
.call-stage video {
  position: absolute;
  width: 100%;
  height: 100%;
}
.call-stage video.own {
  right: 8px;
  bottom: 8px;
  width: 28%;
  height: auto;
  border-radius: 8px;
  scale: -1 1;
}
.row.listen {
  flex-wrap: nowrap;
}
