<resources>
    <string name="app_name">VideoCompressor</string>
</resources>
