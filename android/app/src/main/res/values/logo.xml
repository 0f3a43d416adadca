<!-- The shapes of src/components/Logo.jsx, on a 64-unit square with the bubble at 32, 36. -->
<resources>
    <string name="logo_plate" translatable="false">M32,13L52,47.6L12,47.6Z</string>
    <string name="logo_feet_and_bubble" translatable="false">M25,13a7,7 0 1,0 14,0a7,7 0 1,0 -14,0ZM45,47.6a7,7 0 1,0 14,0a7,7 0 1,0 -14,0ZM5,47.6a7,7 0 1,0 14,0a7,7 0 1,0 -14,0ZM27.5,36a4.5,4.5 0 1,0 9,0a4.5,4.5 0 1,0 -9,0Z</string>
</resources>
