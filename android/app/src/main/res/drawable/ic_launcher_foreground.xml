<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.9"
        android:scaleY="0.9"
        android:translateX="25.2"
        android:translateY="21.6">
        <path
            android:pathData="@string/logo_plate"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="4" />
        <path android:fillColor="#FFFFFF" android:pathData="@string/logo_feet_and_bubble" />
    </group>
</vector>
