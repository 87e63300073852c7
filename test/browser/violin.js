/* eslint-env browser */

// Runs in the page before the app. It puts a violin in front of the microphone,
// for playing that has to answer the app, and lets the microphone hear the speaker.
(() => {
  const { connect } = AudioNode.prototype;
  const room = new AudioContext();
  const air = new GainNode(room);
  const ear = new AnalyserNode(room, { fftSize: 4096 });
  const speakers = new Map();
  let bow = new GainNode(room);

  navigator.mediaDevices.getUserMedia = async () =>
    air.connect(new MediaStreamAudioDestinationNode(room)).stream;

  function speakerOf(context) {
    if (!speakers.has(context)) {
      const speaker = new MediaStreamAudioDestinationNode(context);
      room.createMediaStreamSource(speaker.stream).connect(ear);
      speakers.set(context, speaker);
    }
    return speakers.get(context);
  }

  ear.connect(new GainNode(room, { gain: 0.3 })).connect(air);
  AudioNode.prototype.connect = function (target) {
    if (target instanceof AudioDestinationNode) {
      connect.call(this, speakerOf(this.context));
    }
    return connect.call(this, target);
  };

  window.violin = {
    /** One after another, in place of what was sounding. A note with no `hz` is a rest. */
    play(notes) {
      let time = room.currentTime;
      bow.disconnect();
      bow = new GainNode(room);
      bow.connect(air);
      for (const { hz, seconds, vibratoCents = 0 } of notes) {
        const string = new OscillatorNode(room, {
          type: 'sawtooth',
          frequency: hz,
        });
        const hand = new OscillatorNode(room, { frequency: 6 });
        hand
          .connect(new GainNode(room, { gain: vibratoCents / 2 }))
          .connect(string.detune);
        string
          .connect(new GainNode(room, { gain: hz ? 0.25 : 0 }))
          .connect(bow);
        for (const oscillator of [string, hand]) {
          oscillator.start(time);
          oscillator.stop(time + seconds);
        }
        time += seconds;
      }
    },
    /** The last moment of the app's own sound. */
    listen() {
      const samples = new Float32Array(ear.fftSize);
      ear.getFloatTimeDomainData(samples);
      return { samples: [...samples], sampleRate: room.sampleRate };
    },
  };
})();
