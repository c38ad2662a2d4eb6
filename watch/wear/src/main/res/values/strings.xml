<resources>
  <string name="app_name">Yardsong</string>
  <string name="start_recording">Start recording</string>
  <string name="stop_recording">Stop recording</string>
  <string name="recording">Recording a bird</string>
  <string name="timer">0:%02d</string>
  <string name="saved">Saved for your phone</string>
  <string name="too_short">Recording too short</string>
  <string name="failed">We couldn\'t record. Try again.</string>
  <string name="microphone_denied">Yardsong needs the microphone to record birds.</string>
  <string name="open_settings">Open settings</string>
  <string name="full">Your watch is full. Bring your phone close to make room.</string>
  <string name="none_waiting">No recordings waiting</string>
  <plurals name="waiting">
    <item quantity="one">%d recording waiting</item>
    <item quantity="other">%d recordings waiting</item>
  </plurals>
</resources>
