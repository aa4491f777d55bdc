<resources>
    <string name="app_name">Video Compressor</string>
</resources>
