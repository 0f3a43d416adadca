<resources>
    <color name="brand">#007A35</color>
    <color name="page">#F9FAFB</color>
</resources>
