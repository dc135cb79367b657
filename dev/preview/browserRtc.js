const FRAME_MS = 1000 / 15;
const LARGEST_PICTURE = { width: 1280, height: 720 };

/** A swaying silhouette, for a computer whose camera is missing or refused. */
function drawnPicture({ width, height }, [ground, figure]) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = canvas.getContext('2d');
  const [track] = canvas.captureStream().getVideoTracks();
  const timer = setInterval(() => {
    if (track.readyState === 'ended') return clearInterval(timer);
    const sway = Math.sin(performance.now() / 700) * 5;
    pen.fillStyle = ground;
    pen.fillRect(0, 0, width, height);
    pen.fillStyle = figure;
    for (const shape of [
      [width / 2 + sway, height * 0.52, height * 0.11, height * 0.12],
      [width / 2 + sway / 2, height, height * 0.22, height * 0.32],
    ]) {
      pen.beginPath();
      pen.ellipse(...shape, 0, 0, 2 * Math.PI);
      pen.fill();
    }
  }, FRAME_MS);
  return track;
}

/** A soft chime every few seconds, in place of a microphone. */
function tone() {
  const audio = new AudioContext();
  const output = audio.createMediaStreamDestination();
  const volume = new GainNode(audio, { gain: 0 });
  const note = new OscillatorNode(audio, { frequency: 440 });
  note.connect(volume).connect(output);
  note.start();
  const [track] = output.stream.getAudioTracks();
  const timer = setInterval(() => {
    if (track.readyState === 'ended') return (clearInterval(timer), audio.close());
    volume.gain.setValueAtTime(0.05, audio.currentTime).setTargetAtTime(0, audio.currentTime, 0.3);
  }, 4000);
  return track;
}

/** A browser keeps a camera in the mode that it was opened in, where a phone changes it at will. */
async function openDevices({ audio, video }) {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio,
    video: video && { ...video, ...LARGEST_PICTURE },
  });
  const [camera] = stream.getVideoTracks();
  const keeper = camera?.clone();
  await camera?.applyConstraints(video);
  keeper?.stop();
  return stream;
}

/** The call engine's `rtc` in a browser. `colours` are those of the drawn picture. */
export const browserRtc = colours => ({
  createConnection: configuration => new RTCPeerConnection(configuration),
  senderTuning: { degradationPreference: 'maintain-resolution' },
  streamOf: track => new MediaStream([track]),
  releaseMedia: stream => stream.getTracks().forEach(track => track.stop()),
  openMedia: ({ audio, video }) =>
    openDevices({ audio, video }).catch(
      () => new MediaStream(video ? [tone(), drawnPicture(video, colours)] : [tone()]),
    ),
});
