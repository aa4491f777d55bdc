<resources>
    <color name="ground">#111111</color>
    <color name="ink">#F5F5F2</color>
</resources>
