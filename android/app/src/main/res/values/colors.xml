<resources>
    <color name="ground">#FFFFFF</color>
    <color name="ink">#111111</color>
    <color name="yellow">#FFD400</color>
</resources>
