<resources>
    <color name="launch_background">#121212</color>
    <color name="accent">#0A62D0</color>
</resources>
