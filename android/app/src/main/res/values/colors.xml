<resources>
    <color name="brand">#DC1F2E</color>
    <color name="launch_background">#0F1923</color>
</resources>
