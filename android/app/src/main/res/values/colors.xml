<resources>
    <color name="brand">#006EC2</color>
    <color name="background">#F1F2F3</color>
</resources>
